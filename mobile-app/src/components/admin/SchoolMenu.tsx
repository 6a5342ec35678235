import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePendingLinks } from '../../hooks/membership';
import { CountBadge, IconTile, ListCard, ListItem } from '../ui';

export type SchoolSection = 'SchoolLinks' | 'StaffMembers' | 'AccessCodes';

interface SchoolMenuProps {
  instructorCount: number;
  /** The section that a tablet's detail pane shows. */
  selectedSection: SchoolSection | null;
  onSelectSection: (section: SchoolSection) => void;
}

export function SchoolMenu({ instructorCount, selectedSection, onSelectSection }: SchoolMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingLinkCount = usePendingLinks().data?.length;

  function getSectionProps(section: SchoolSection): { isSelected: boolean; onPress: () => void } {
    return {
      isSelected: section === selectedSection,
      onPress: () => onSelectSection(section),
    };
  }

  return (
    <ListCard>
      <ListItem
        {...getSectionProps('SchoolLinks')}
        title={t('admin.links.requests')}
        subtitle={
          pendingLinkCount
            ? t('admin.links.pendingCount', { count: pendingLinkCount })
            : t('admin.links.hint')
        }
        leading={<IconTile icon="person-add" tone="accent" />}
        trailing={pendingLinkCount ? <CountBadge count={pendingLinkCount} /> : undefined}
      />
      <ListItem
        {...getSectionProps('AccessCodes')}
        title={t('admin.codes.title')}
        subtitle={t('admin.codes.hint')}
        leading={<IconTile icon="key" tone="success" />}
      />
      <ListItem
        {...getSectionProps('StaffMembers')}
        title={t('driving.school.instructors')}
        subtitle={t('admin.staff.count', { count: instructorCount })}
        leading={<IconTile icon="id-card" tone="info" />}
      />
      <ListItem
        title={t('admin.schedule')}
        subtitle={t('admin.scheduleHint')}
        leading={<IconTile icon="calendar" tone="warning" />}
        onPress={() =>
          navigation.navigate('StaffTabs', { screen: 'Schedule', params: { instructorId: null } })
        }
      />
    </ListCard>
  );
}
