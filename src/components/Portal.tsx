import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../lib/useRequiredContext';

type Layers = ReadonlyMap<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/**
 * Draws every <Portal> above `children`, and hides all but the top layer from screen readers.
 *
 * Sheets and dialogs use it instead of React Native's Modal, because iOS drops a presentation (a
 * dialog, the photo picker, the share sheet) that starts while a Modal is still closing.
 */
export function PortalProvider({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<Layers>(new Map());

  return (
    <PortalContext value={setLayers}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.base}>
        {children}
      </View>
      {Array.from(layers, ([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/** `children` see the contexts above <PortalProvider>, not those around the <Portal>. */
export function Portal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const setLayers = useRequiredContext(PortalContext, 'PortalProvider');

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, children));
  }, [children, id, setLayers]);

  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([key]) => key !== id))),
    [id, setLayers],
  );

  return null;
}

const styles = StyleSheet.create({ base: { flex: 1 } });
