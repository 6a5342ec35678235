import { StyleSheet, View } from 'react-native';

import { TrafficLayer } from './TrafficLayer';
import { PICTURE_ASPECT_RATIO } from '../../../models/pictures';
import type { PriorityRoundRead } from '../../../services/api/generated';
import { MediaImage } from '../../media/MediaImage';

/** A round before anyone has moved. */
export function PriorityPicture({ round }: { round: PriorityRoundRead }) {
  return (
    <View style={styles.picture}>
      <MediaImage isThumbnail path={round.backgroundRef} label="" style={StyleSheet.absoluteFill} />
      <TrafficLayer round={round} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
});
