import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

const verbatim: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

/** The keyboard and autofill hints for each kind of text. */
const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, autoComplete: 'email', inputMode: 'email' },
  username: { ...verbatim, autoComplete: 'off' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  code: { autoComplete: 'one-time-code', autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  /** Makes the return key move on without closing the keyboard. */
  onNext?: () => void;
}

export function TextField({
  label,
  hint,
  error,
  kind = 'text',
  onNext,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        secureTextEntry={isPassword && !isPasswordShown}
        trailing={
          isPassword && (
            <IconButton
              variant="plain"
              icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
              label={t(isPasswordShown ? 'common.hideText' : 'common.showText')}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          )
        }
        {...INPUT_PROPS_BY_KIND[kind]}
        {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...inputProps}
      />
    </FieldFrame>
  );
}
