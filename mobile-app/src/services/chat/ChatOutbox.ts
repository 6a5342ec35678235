import { randomUUID } from 'expo-crypto';

import { getErrorReason } from '../api/errors';
import type { ErrorReason } from '../api/generated';
import { uploadPickedPhoto } from '../api/photoUpload';
import type { KeyValueStorage, PickedPhoto } from '../device';
import type { ServerFrame } from '../realtime/frames';
import type { RealtimeClient } from '../realtime/RealtimeClient';
import { getUserKey } from '../storage/storageKeys';
import { StoredRecord } from '../storage/StoredRecord';

interface NewMessage {
  conversationId: string;
  text: string;
  photo: PickedPhoto | null;
}

export interface PendingMessage extends NewMessage {
  clientId: string;
  /** Null until `photo` has been uploaded. */
  photoPath: string | null;
  uploadProgress: number;
  /** `service_unavailable` also stands for an upload that got no answer. */
  failureReason: ErrorReason | null;
}

/**
 * Keeps each sent message on the phone until the server acknowledges it, and sends it again after
 * a reconnection. The server stores a repeated `clientId` once.
 */
export class ChatOutbox {
  readonly messages: StoredRecord<PendingMessage>;

  private readonly uploadingClientIds = new Set<string>();

  constructor(
    private readonly realtimeClient: RealtimeClient,
    storage: KeyValueStorage,
    userId: string,
  ) {
    this.messages = new StoredRecord(storage, getUserKey(userId, 'chat-outbox.v1'));
  }

  /** Returns the function that stops the outbox. */
  start(): () => void {
    const { frames, connectionChanges } = this.realtimeClient;
    const subscriptions = [
      frames.subscribe((frame) => this.handleFrame(frame)),
      connectionChanges.subscribe(() => this.resendInterruptedMessages()),
    ];
    void this.messages.open().then(() => this.resendInterruptedMessages());

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.messages.close();
    };
  }

  sendMessage(message: NewMessage): Promise<void> {
    return this.deliverMessage({
      ...message,
      clientId: randomUUID(),
      photoPath: null,
      uploadProgress: 0,
      failureReason: null,
    });
  }

  /** Uploads the photo if that has not been done, then sends the frame. */
  async deliverMessage(message: PendingMessage): Promise<void> {
    const { clientId, conversationId, text, photo } = message;
    if (this.uploadingClientIds.has(clientId)) {
      return;
    }
    this.messages.setValue(clientId, { ...message, uploadProgress: 0, failureReason: null });
    try {
      const photoPath =
        photo && !message.photoPath ? await this.uploadPhoto(clientId, photo) : message.photoPath;
      this.realtimeClient.sendFrame({ type: 'message', clientId, conversationId, text, photoPath });
    } catch (error) {
      this.updateMessage(clientId, {
        failureReason: getErrorReason(error) ?? 'service_unavailable',
      });
    }
  }

  discardMessage(clientId: string): void {
    this.messages.removeValue(clientId);
  }

  private async uploadPhoto(clientId: string, photo: PickedPhoto): Promise<string> {
    this.uploadingClientIds.add(clientId);
    try {
      const photoPath = await uploadPickedPhoto(photo, (uploadProgress) =>
        this.updateMessage(clientId, { uploadProgress }),
      );
      this.updateMessage(clientId, { photoPath });
      return photoPath;
    } finally {
      this.uploadingClientIds.delete(clientId);
    }
  }

  private resendInterruptedMessages(): void {
    if (!this.realtimeClient.isConnected) {
      return;
    }
    for (const message of Object.values(this.messages.values)) {
      if (message.failureReason === null || message.failureReason === 'service_unavailable') {
        void this.deliverMessage(message);
      }
    }
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ack' && frame.clientId !== null) {
      this.messages.removeValue(frame.clientId);
    } else if (frame.type === 'error' && frame.clientId !== null) {
      this.updateMessage(frame.clientId, { failureReason: frame.reason });
    }
  }

  private updateMessage(clientId: string, changes: Partial<PendingMessage>): void {
    const message = this.messages.values[clientId];
    if (message) {
      this.messages.setValue(clientId, { ...message, ...changes });
    }
  }
}
