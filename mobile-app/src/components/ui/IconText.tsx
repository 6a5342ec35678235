import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** One fact on a card. */
export function IconText({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="tertiary" />
      <Text color="secondary" fill>
        {text}
      </Text>
    </Row>
  );
}
