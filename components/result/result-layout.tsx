import type { ReactElement, ReactNode } from "react";

import { Divider } from "@/components/ui/divider";
import { Notice } from "@/components/ui/notice";
import { ScreenBody } from "@/components/ui/screen-body";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { DISCLAIMER, SHORT_DISCLAIMER } from "@/lib/domain/disclaimer";
import { useWindowLayout } from "@/lib/theme/layout";

type ResultLayoutProps = { actions: ReactNode; children: ReactNode };

/** Pins the disclaimer below `children`. In a compact window, `actions` scroll with the content. */
export function ResultLayout({ actions, children }: ResultLayoutProps): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <>
      <ScreenBody>
        {children}
        {isCompact && actions}
      </ScreenBody>
      <Divider />
      <ScreenFooter>
        <Notice message={isCompact ? SHORT_DISCLAIMER : DISCLAIMER} />
        {!isCompact && actions}
      </ScreenFooter>
    </>
  );
}
