import { StyleSheet, View } from 'react-native';

import { ReaderText } from './ReaderText';

interface CaptionSwitcherProps {
  captions: readonly string[];
  activeIndex: number;
}

/** Shows one caption in the height of the tallest, so that a change moves nothing below it. */
export function CaptionSwitcher({ captions, activeIndex }: CaptionSwitcherProps) {
  return (
    <View style={styles.row}>
      {captions.map((caption, index) => (
        <View
          key={index}
          aria-hidden={index !== activeIndex}
          style={[styles.caption, index !== activeIndex && styles.hidden]}
        >
          <ReaderText variant="body">{caption}</ReaderText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The negative margin puts the captions on top of each other while all count towards the height.
  caption: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0 },
});
