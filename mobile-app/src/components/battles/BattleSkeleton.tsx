import { Skeleton, SkeletonBlock, SkeletonList } from '../ui';

export function BattleSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={176} />
      <SkeletonBlock width="30%" height={14} />
      <SkeletonList rowCount={4} />
    </Skeleton>
  );
}
