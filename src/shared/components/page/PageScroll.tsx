import {
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFieldReveal } from '../../hooks/useFieldReveal';
import { GUTTER, space } from '../../theme/tokens';

export interface PageScrollHandle {
  scrollToTop: () => void;
}

interface PageScrollProps extends PropsWithChildren {
  ref?: Ref<PageScrollHandle>;
}

/** The scrolling body of a page that is not a long list. */
export function PageScroll({ ref, children }: PageScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useFieldReveal(scroll, content);
  useImperativeHandle(ref, () => ({ scrollToTop: () => scroll.current?.scrollTo({ y: 0 }) }));

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={pageStyles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: space.xl },
});
