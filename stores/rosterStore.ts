import { create } from 'zustand';
import type { Assignment, Learner } from '@/types/records';

/** Who learns on this device, and what has been assigned. Both lists run oldest first. */
export const useRosterStore = create<{ learners: Learner[]; assignments: Assignment[] }>(() => ({
  learners: [],
  assignments: [],
}));
