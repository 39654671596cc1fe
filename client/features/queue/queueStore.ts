import { create } from 'zustand';

/** The doctor whom this device last registered a walk-in for. */
export const useQueueStore = create<{ lastDoctorId?: string }>(() => ({}));
