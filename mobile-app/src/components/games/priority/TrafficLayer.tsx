import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadUserLabel } from './RoadUserLabel';
import { RoadUserSprite } from './RoadUserSprite';
import type { PriorityRoundRead } from '../../../services/api/generated';

interface TrafficLayerProps {
  round: PriorityRoundRead;
  /** How many road users of `round.order` may drive. Each waits until the previous one has left. */
  releasedCount?: number;
  onVisible?: () => void;
}

/** The road users above a round's background. A faded copy marks where each one started. */
export function TrafficLayer({ round, releasedCount = 0, onVisible }: TrafficLayerProps) {
  const [width, setWidth] = useState(0);
  const [exitedCount, setExitedCount] = useState(0);
  const startedIds = round.order.slice(0, Math.min(releasedCount, exitedCount + 1));
  const roadUsers = width > 0 ? round.roadUsers : [];

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={(event) => {
        setWidth(event.nativeEvent.layout.width);
        onVisible?.();
      }}
    >
      <View style={[StyleSheet.absoluteFill, styles.faded]}>
        {roadUsers.map((roadUser) => (
          <RoadUserSprite key={roadUser.id} roadUser={roadUser} pictureWidth={width} />
        ))}
      </View>
      {roadUsers.map((roadUser) => (
        <RoadUserSprite
          key={roadUser.id}
          roadUser={roadUser}
          pictureWidth={width}
          hasStarted={startedIds.includes(roadUser.id)}
          onExit={() => setExitedCount((count) => count + 1)}
        />
      ))}
      {roadUsers.map((roadUser) => (
        <RoadUserLabel key={roadUser.id} roadUser={roadUser} pictureWidth={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.5 },
});
