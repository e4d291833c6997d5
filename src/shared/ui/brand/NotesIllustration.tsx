import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DenominationBadge, NoteShape } from './DenominationBadge';

const SCALE = 1.5;

const styles = StyleSheet.create({
  back: { position: 'absolute', left: 24, top: 38, transform: [{ rotate: '-17deg' }] },
  middle: { position: 'absolute', left: 36, top: 55, transform: [{ rotate: '-3deg' }] },
  front: { position: 'absolute', left: 46, top: 77, transform: [{ rotate: '10deg' }] },
});

export function NotesIllustration(): ReactElement {
  return (
    <View className="h-[168px] w-[168px] rounded-full bg-primary-soft">
      <View style={styles.back}>
        <NoteShape value={100} scale={SCALE} />
      </View>
      <View style={styles.middle}>
        <NoteShape value={200} scale={SCALE} />
      </View>
      <View style={styles.front}>
        <DenominationBadge value={500} kind="note" scale={SCALE} />
      </View>
    </View>
  );
}
