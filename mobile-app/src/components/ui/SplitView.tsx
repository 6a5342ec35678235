import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsTablet } from '../../hooks/useIsTablet';

const DetailPaneContext = createContext(false);

export function useIsDetailPane(): boolean {
  return use(DetailPaneContext);
}

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  listMinWidth?: number;
}

/** Shows `list` and `detail` side by side on a tablet, and `list` alone on a phone. */
export function SplitView({ list, detail, listMinWidth = 320 }: SplitViewProps) {
  const { colors } = useTheme();
  const isTablet = useIsTablet();

  if (!isTablet) {
    return list;
  }
  return (
    <View style={[styles.container, { backgroundColor: colors.background.page }]}>
      <View
        style={[styles.listPane, { minWidth: listMinWidth, borderColor: colors.border.divider }]}
      >
        {list}
      </View>
      <View style={styles.detailPane}>
        <DetailPaneContext value>{detail}</DetailPaneContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: '36%', maxWidth: 420, borderRightWidth: 1 },
  detailPane: { flex: 1 },
});
