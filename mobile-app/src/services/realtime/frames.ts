import type { ErrorFrame, NotificationFrame, PingFrame, PongFrame } from '../api/generated';

export type ClientFrame = PingFrame;

export type ServerFrame = ErrorFrame | NotificationFrame | PongFrame;
