import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import { useIsTablet } from '../../hooks/useIsTablet';
import { LICENCE_BY_CATEGORY } from '../../models/categories';
import type { Category } from '../../services/api/generated';
import { playSelectionHaptic } from '../../services/haptics';
import { CategoryIcon } from '../brand/CategoryIcon';
import { Card, CheckMark, Column, Row, Tag, Text, Touchable } from '../ui';

interface CategoryCardProps {
  category: Category;
  isSelected: boolean;
  onSelect: () => void;
}

export function CategoryCard({ category, isSelected, onSelect }: CategoryCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phoneIconSize = useIsNarrowPhone() ? 68 : 88;
  const iconSize = useIsTablet() ? 136 : phoneIconSize;
  const { code, minimumAge } = LICENCE_BY_CATEGORY[category];
  const name = t(`common.categories.${category}`);

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.cell}
    >
      <Card tone={isSelected ? 'accent' : undefined} style={styles.card}>
        <Row justify="space-between">
          <Tag tone="info" label={code} />
          <CheckMark isChecked={isSelected} />
        </Row>
        <Column align="center" style={styles.illustration}>
          <CategoryIcon
            category={category}
            size={iconSize}
            color={isSelected ? 'accent' : 'secondary'}
          />
          <Svg aria-hidden width="100%" height={3} style={styles.roadLine}>
            <Line
              x1={0}
              y1={1.5}
              x2="100%"
              y2={1.5}
              stroke={colors.border.control}
              strokeWidth={3}
              strokeDasharray={[6, 3]}
            />
          </Svg>
        </Column>
        <Column>
          <Text variant="title" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="tertiary">
            {t('auth.categoryPick.minimumAge', { age: minimumAge })}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
  illustration: { marginTop: -8 },
  roadLine: { marginTop: -8 },
  name: { fontSize: 22, lineHeight: 28 },
});
