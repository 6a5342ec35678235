import { Column, Skeleton, SkeletonBlock } from '../ui';

export function MessageListSkeleton() {
  return (
    <Skeleton>
      <Column fill gap="sm" justify="flex-end">
        <SkeletonBlock width="70%" height={84} />
        <Column align="flex-end">
          <SkeletonBlock width="55%" height={60} />
        </Column>
        <SkeletonBlock width="62%" height={60} />
        <Column align="flex-end">
          <SkeletonBlock width="72%" height={84} />
        </Column>
      </Column>
    </Skeleton>
  );
}
