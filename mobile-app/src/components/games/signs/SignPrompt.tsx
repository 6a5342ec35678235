import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getMultiplier } from '../../../models/signGame';
import type { SignRead } from '../../../services/api/generated';
import { ShakingView } from '../../exercises/ShakingView';
import { SignPicture } from '../../signs/SignPicture';
import { Column, Icon, Row, Text } from '../../ui';

const PICTURE_SIZE_RANGE = { min: 140, max: 340 };
/** The height that the header, the safe areas and four options need in portrait. */
const RESERVED_HEIGHT = 600;

interface SignPromptProps {
  sign: SignRead;
  streakLength: number;
  isWrong: boolean;
  onLoad: () => void;
}

export function SignPrompt({ sign, streakLength, isWrong, onLoad }: SignPromptProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const availableHeight = width > height ? height / 2 : height - RESERVED_HEIGHT;
  const size = Math.min(PICTURE_SIZE_RANGE.max, Math.max(PICTURE_SIZE_RANGE.min, availableHeight));
  const multiplier = getMultiplier(streakLength);
  const streakColor = multiplier > 1 ? 'accent' : 'secondary';

  return (
    <Column align="center" gap="md">
      <ShakingView shakeCount={isWrong ? 1 : 0}>
        <SignPicture
          key={sign.id}
          path={sign.imageRef}
          size={size}
          label={t('games.signs.picture')}
          onLoad={onLoad}
        />
      </ShakingView>
      {isWrong ? (
        <Text variant="label" color="danger" align="center">
          {t('games.signs.penalty')}
        </Text>
      ) : (
        <Row gap="xs">
          {multiplier > 1 && <Icon name="flame" size={14} color="accent" />}
          <Text variant="label" color={streakColor}>
            {streakLength > 0
              ? t('games.signs.streak', { number: streakLength, multiplier })
              : t('games.signs.question')}
          </Text>
        </Row>
      )}
    </Column>
  );
}
