import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useAppNavigation } from '../routes';

// Sheets are plain views over their screen. As native modals, iOS would leave one stuck
// whenever two close together, or one opens while another is closing.

type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(
  () => {},
);

/** Draws the screen's overlays on top of it, in the order in which they opened. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const navigation = useAppNavigation();
  const [layers, setLayers] = useState<Layers>(new Map());
  const isCovered = layers.size > 0;

  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: !isCovered });
  }, [navigation, isCovered]);

  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={isCovered} className="flex-1">
        {children}
      </View>
      {[...layers].map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          role="dialog"
          aria-hidden={index < layers.size - 1}
          className="absolute inset-0"
        >
          {layer}
        </View>
      ))}
    </SetLayersContext>
  );
}

/** Shows its children in the screen's `OverlayHost`. They get the contexts that stand above the host. */
export function Overlay({ children }: PropsWithChildren): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);

  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(id, children));
  }, [setLayers, id, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setLayers(
        layers => new Map([...layers].filter(([layerId]) => layerId !== id)),
      );
  }, [setLayers, id]);

  return null;
}
