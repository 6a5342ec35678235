import { Skeleton, SkeletonBlock } from '../ui';

export function ReaderSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock height={220} />
      <SkeletonBlock height={16} />
      <SkeletonBlock height={16} />
      <SkeletonBlock width="70%" height={16} />
    </Skeleton>
  );
}
