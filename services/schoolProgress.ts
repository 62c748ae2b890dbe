import type { AssignmentStatus } from '@/types/records';

/** The platform's schoolwork service. A call may reject or never settle, so nothing waits on one. */
export interface SchoolProgress {
  /** False where there is no such service, and once it has refused. */
  isAvailable(): Promise<boolean>;
  /** Tells the service which activities a teacher can assign. */
  declareActivities(): Promise<void>;
  report(
    assignmentId: string,
    learnerId: string,
    accuracy: number,
    status: AssignmentStatus,
  ): Promise<void>;
}
