import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../context/DeviceServicesContext';
import { hyphenateSignName } from '../../models/signs';
import type { SignRead } from '../../services/api/generated';
import { AudioButton } from '../audio/AudioButton';
import { ContentPicture } from '../media/ContentPicture';
import { ReaderText } from '../theory/ReaderText';
import { RemovedContent } from '../theory/RemovedContent';
import { Footer, Heading, IconButton, Row, ScrollContent, Text } from '../ui';

function SignDetails({ sign }: { sign: SignRead }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <ContentPicture path={sign.imageRef} label="" />
      <Heading
        overline={`${sign.code} · ${t(`signs.groups.${sign.group}.title`)}`}
        title={hyphenateSignName(sign.name)}
      />
      <ReaderText>{sign.meaning}</ReaderText>
    </ScrollContent>
  );
}

interface SignPagerProps {
  signs: readonly SignRead[];
  signId: string;
  onSignChange: (signId: string) => void;
}

/** The details of one sign, swiping to its neighbours in `signs`. */
export function SignPager({ signs, signId, onSignChange }: SignPagerProps) {
  const { t } = useTranslation();
  const { Pager } = useDeviceServices();
  const signIndex = signs.findIndex(({ id }) => id === signId);
  const sign = signs[signIndex];

  function showSign(index: number): void {
    onSignChange(signs[index]?.id ?? signId);
  }

  if (!sign) {
    return <RemovedContent />;
  }
  return (
    <>
      <Pager pageIndex={signIndex} onPageChange={showSign} style={styles.page}>
        {signs.map((pageSign, index) => (
          <View key={pageSign.id} aria-hidden={index !== signIndex} style={styles.page}>
            {Math.abs(index - signIndex) <= 1 && <SignDetails sign={pageSign} />}
          </View>
        ))}
      </Pager>
      <Footer>
        <Row>
          <AudioButton texts={[sign.name, sign.meaning]} audioRef={sign.audioRef} />
          <Text variant="label" color="secondary" align="center" fill>
            {t('signs.position', { number: signIndex + 1, total: signs.length })}
          </Text>
          <IconButton
            icon="chevron-back"
            label={t('signs.previous')}
            isDisabled={signIndex === 0}
            onPress={() => showSign(signIndex - 1)}
          />
          <IconButton
            variant="primary"
            icon="chevron-forward"
            label={t('signs.next')}
            isDisabled={signIndex === signs.length - 1}
            onPress={() => showSign(signIndex + 1)}
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
