import type { ReactElement } from "react";

import { NotFoundScreen } from "@/components/faults/not-found-screen";
import { useNavigationReset } from "@/lib/hooks/use-navigation-reset";

export default function NotFoundRoute(): ReactElement {
  const resetNavigation = useNavigationReset();
  return <NotFoundScreen subject="page" onGoHome={resetNavigation} />;
}
