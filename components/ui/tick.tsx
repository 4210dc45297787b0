import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

type TickProps = { color: string };

export function Tick({ color }: TickProps): ReactElement {
  return <Check aria-hidden size={13} strokeWidth={3.5} color={color} />;
}
