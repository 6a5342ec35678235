import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SignTile } from './SignTile';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProgressiveItems } from '../../hooks/useProgressiveItems';
import { buildSignGrid, type SignFilter, type SignGridRow } from '../../models/signs';
import type { SignGroup, SignRead } from '../../services/api/generated';
import { Column, EmptyState, Row, Section, VirtualList } from '../ui';

/** A tile and its share of the gutters, at normal text size. */
const MIN_COLUMN_WIDTH = 120;
const MIN_COLUMN_COUNT = 2;
/** One heading and its signs. */
const INITIAL_ROW_COUNT = 2;

interface SignGridProps {
  signs: readonly SignRead[];
  filter: SignFilter;
  selectedSignId: string | undefined;
  onSelectGroup: (group: SignGroup | null) => void;
  onOpenSign: (sign: SignRead) => void;
}

export function SignGrid({
  signs,
  filter,
  selectedSignId,
  onSelectGroup,
  onOpenSign,
}: SignGridProps) {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // The width of a tablet's list pane is unknown until its first layout.
  const [width, setWidth] = useState(useIsTablet() ? 0 : windowWidth);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
  const rows = useMemo(
    () => buildSignGrid(signs, filter, columnCount),
    [signs, filter, columnCount],
  );
  const renderedRows = useProgressiveItems(rows, INITIAL_ROW_COUNT);
  const listRef = useRef<FlashListRef<SignGridRow>>(null);

  // A new filter starts at the top. The list stays mounted, so that it recycles its tiles.
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderRow(row: SignGridRow) {
    if (row.type === 'signs') {
      const cells = Array.from({ length: columnCount }, (_, index) => row.signs[index]);
      return (
        <Row align="stretch">
          {cells.map((sign, index) => (
            <Column key={index} fill>
              {sign && (
                <SignTile
                  sign={sign}
                  isSelected={sign.id === selectedSignId}
                  onPress={() => onOpenSign(sign)}
                />
              )}
            </Column>
          ))}
        </Row>
      );
    }
    const { group, signCount } = row;
    if (group === null) {
      return <Section title={t('theory.search.resultCount', { count: signCount })} />;
    }
    return (
      <Section
        title={t(`signs.groups.${group}.title`)}
        detail={filter.group ? t('signs.allGroups') : t('signs.showAll', { total: signCount })}
        onPressDetail={() => onSelectGroup(filter.group ? null : group)}
      />
    );
  }

  return (
    <Column fill onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <VirtualList
        ref={listRef}
        layout="cards"
        items={renderedRows}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="search"
            title={t('signs.empty.title')}
            message={t('signs.empty.message')}
          />
        }
      />
    </Column>
  );
}
