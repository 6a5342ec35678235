import { Card, Column, Row, Skeleton, SkeletonBlock } from '../ui';

export function PostsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 5 }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={36} height={36} />
            <Column fill gap="sm">
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width="25%" height={10} />
            </Column>
          </Row>
          <SkeletonBlock width="75%" height={18} />
          <SkeletonBlock height={12} />
          <SkeletonBlock width="60%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}
