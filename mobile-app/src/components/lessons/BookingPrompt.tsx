import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useRefresh } from '../../hooks/useRefresh';
import { getLinkState } from '../../models/schoolLink';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Footer,
  IconTile,
  Row,
  ScrollContent,
  Text,
} from '../ui';

const PROMPT_BY_LINK_STATE = {
  noSchool: { icon: 'business', tone: 'info', routeName: 'SchoolPick' },
  pending: { icon: 'hourglass', tone: 'warning', routeName: 'SchoolInfo' },
  active: { icon: 'calendar', tone: 'accent', routeName: 'LessonBooking' },
} as const;

/** The student's next action towards a booking, which depends on their school link. */
function useBookingPrompt() {
  const { t } = useTranslation();
  const { schoolLink } = useAccount();
  const linkState = getLinkState(schoolLink);

  return {
    ...PROMPT_BY_LINK_STATE[linkState],
    title: t(`lessons.prompts.${linkState}.title`),
    message: t(`lessons.prompts.${linkState}.message`, { school: schoolLink?.schoolName }),
    actionLabel: t(`lessons.prompts.${linkState}.action`),
  };
}

export function BookingButton({ size }: { size?: 'small' }) {
  const navigation = useNavigation();
  const { actionLabel, routeName } = useBookingPrompt();

  return (
    <Button
      size={size}
      icon={routeName === 'LessonBooking' ? 'add' : undefined}
      label={actionLabel}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

/** A screen's whole body and footer. */
export function BookingEmptyState() {
  const { icon, tone, title, message } = useBookingPrompt();
  const refresh = useRefresh(['account', 'lessons']);

  return (
    <>
      <ScrollContent onRefresh={refresh}>
        <EmptyState icon={icon} tone={tone} title={title} message={message} />
      </ScrollContent>
      <Footer>
        <BookingButton />
      </Footer>
    </>
  );
}

export function BookingPromptCard({ hasButton = false }: { hasButton?: boolean }) {
  const { icon, tone, title, message } = useBookingPrompt();

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="tertiary">
            {message}
          </Text>
        </Column>
      </Row>
      {hasButton && <BookingButton size="small" />}
    </Card>
  );
}
