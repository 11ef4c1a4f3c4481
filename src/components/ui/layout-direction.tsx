import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export type Direction = 'ltr' | 'rtl';

const DirectionContext = createContext<Direction>('ltr');

export function useDirection(): Direction {
  return use(DirectionContext);
}

/** A view that sets the layout direction of its content, without a restart of the app. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactElement {
  // Yoga reads the style; the `dir` attribute is the same statement for react-native-web.
  const attributes = { ...props, dir: direction };
  return (
    <DirectionContext value={direction}>
      <View {...attributes} style={[style, { direction }]} />
    </DirectionContext>
  );
}

/** A view that never mirrors: for the room, the time axis, transport controls, and left and right. */
export function LeftToRightView(props: ViewProps): ReactElement {
  return <DirectionView {...props} direction="ltr" />;
}
