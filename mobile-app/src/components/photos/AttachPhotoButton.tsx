import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { MAX_PHOTO_BYTES } from '../../services/api/photoUpload';
import { showBanner } from '../../services/banners';
import type { PickedPhoto } from '../../services/device';
import { Button, ConfirmationSheet, IconButton } from '../ui';

interface AttachPhotoButtonProps {
  onPick: (photo: PickedPhoto) => void;
  variant?: 'icon' | 'labelled';
  isDisabled?: boolean;
}

/** Opens the photo picker, or explains how to allow photo access. */
export function AttachPhotoButton({
  onPick,
  variant = 'icon',
  isDisabled = false,
}: AttachPhotoButtonProps) {
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  const accessSheet = useDisclosure();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhoto(): Promise<void> {
    setIsPicking(true);
    const result = await photoPicker.pickPhoto().catch(() => 'failed' as const);
    setIsPicking(false);

    switch (result) {
      case 'cancelled':
        return;
      case 'denied':
        return accessSheet.open();
      case 'failed':
        return showBanner('danger', t('photos.pickFailed'));
      default:
        return result.byteSize > MAX_PHOTO_BYTES
          ? showBanner('danger', t('errors.reasons.payload_too_large'))
          : onPick(result);
    }
  }

  function openSettings(): void {
    accessSheet.close();
    void photoPicker.openSettings();
  }

  const buttonProps = {
    icon: 'image-outline',
    label: t('photos.attach'),
    isDisabled: isDisabled || isPicking,
    onPress: pickPhoto,
  } as const;

  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button variant="secondary" size="small" {...buttonProps} />
      )}
      <ConfirmationSheet
        isOpen={accessSheet.isOpen}
        title={t('photos.accessDenied.title')}
        message={t('photos.accessDenied.message')}
        confirmLabel={t('photos.accessDenied.openSettings')}
        onConfirm={openSettings}
        onClose={accessSheet.close}
      />
    </>
  );
}
