import type { Cut, OpenPhoto } from '@stickleaf/types';

export interface RepairProps {
  photo: OpenPhoto;
  onDone(cut: Cut): Promise<void>;
  onCancel(): void;
}
