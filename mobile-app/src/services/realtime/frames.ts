import type {
  AckFrame,
  ErrorFrame,
  MessageFrame,
  NotificationFrame,
  PingFrame,
  PongFrame,
  SendMessageFrame,
} from '../api/generated';

export type ClientFrame = PingFrame | SendMessageFrame;

export type ServerFrame = AckFrame | ErrorFrame | MessageFrame | NotificationFrame | PongFrame;
