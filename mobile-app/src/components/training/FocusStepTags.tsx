import { useDrivingStepTitles } from '../../hooks/training';
import { Row, Tag, Text } from '../ui';

/** The titles of driving steps, after an optional `label`. Renders nothing without any. */
export function FocusStepTags({ stepIds, label }: { stepIds: readonly string[]; label?: string }) {
  const titles = useDrivingStepTitles(stepIds);

  if (titles.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {label ? (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      ) : null}
      {titles.map((title) => (
        <Tag key={title} tone="info" label={title} />
      ))}
    </Row>
  );
}
