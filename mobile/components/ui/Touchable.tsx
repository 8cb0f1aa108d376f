import type { ComponentProps, ReactElement, ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { usePalette } from "@/lib/theme/theme";

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, "children"> & { children: ReactNode };

/** The pressed state of every control. */
export function Touchable({ children, ...props }: TouchableProps): ReactElement {
  const { pressed } = usePalette();
  return (
    <TouchableRipple role="button" rippleColor={pressed} underlayColor={pressed} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
