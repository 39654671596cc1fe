import { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import { defineRoute } from '../../shared/route';
import { selectFollowUps } from './followUp.model';
import {
  cancelFollowUp,
  completeFollowUp,
  createFollowUp,
  recordNoAnswer,
  rescheduleFollowUp,
} from './followUp.service';

export const followUpRoutes = [
  defineRoute(followUpApi.list, selectFollowUps),
  defineRoute(followUpApi.create, createFollowUp),
  defineRoute(followUpApi.reschedule, rescheduleFollowUp),
  defineRoute(followUpApi.complete, completeFollowUp),
  defineRoute(followUpApi.cancel, cancelFollowUp),
  defineRoute(followUpApi.recordNoAnswer, recordNoAnswer),
];
