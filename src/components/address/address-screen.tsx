import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { ScrollScreen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import type { ErrorCode } from '@/errors/app-error';
import { describeError } from '@/i18n/describe-error';
import { SPACING } from '@/theme/tokens';

import { AddressFailure } from './address-failure';
import { useOpenAddress } from './use-open-address';

/** Mistakes in the text itself, which are shown at the field. */
const FIELD_ERROR_CODES: readonly ErrorCode[] = [
  'invalidAddress',
  'insecureAddress',
  'addressHasCredentials',
];

export function AddressScreen(): ReactElement {
  const { t } = useTranslation();
  const [address, setAddress] = useState('');
  const { isOpening, error, openAddress, resetAttempt } = useOpenAddress();
  const isFieldError = error !== null && FIELD_ERROR_CODES.includes(error.code);
  const isEmpty = address.trim() === '';

  function changeAddress(text: string): void {
    resetAttempt();
    setAddress(text);
  }

  function followRedirect(target: string): void {
    setAddress(target);
    openAddress(target);
  }

  return (
    <ScrollScreen title={t('address.title')}>
      <TextField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        value={address}
        error={isFieldError ? describeError(t, error) : null}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        style={styles.address}
        onChangeText={changeAddress}
        onSubmitEditing={() => !isEmpty && openAddress(address)}
      />
      {error && !isFieldError && <AddressFailure error={error} onFollowRedirect={followRedirect} />}
      {error?.code !== 'foreignRedirect' && (
        <View style={styles.actions}>
          <Button
            label={isOpening ? t('address.opening') : t('address.open')}
            icon="play"
            size="large"
            isBusy={isOpening}
            disabled={isEmpty}
            onPress={() => openAddress(address)}
          />
          {isOpening && <Button label={t('common.cancel')} variant="text" onPress={resetAttempt} />}
        </View>
      )}
      <Group>
        <Row icon="stream" title={t('address.streams')} subtitle={t('address.streamsHint')} />
        <Row icon="privacy" title={t('address.private')} subtitle={t('address.privateHint')} />
      </Group>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  address: { writingDirection: 'ltr', textAlign: 'left' },
  actions: { gap: SPACING.sm },
});
