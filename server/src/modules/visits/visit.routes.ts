import { visitApi } from '@loquat/domain/visits/visit.api';
import { defineRoute } from '../../shared/route';
import { abandonVisit } from './abandon.service';
import { saveDraft } from './draft.service';
import { finishVisit } from './finish.service';
import { addAddendum, getVisitWithDraft, listVisits, startVisit } from './visit.service';
import { renderBill, renderRecord } from './visitSheet.service';
import { selectVisitTotals } from './visitTotal.model';

export const visitRoutes = [
  defineRoute(visitApi.list, listVisits),
  defineRoute(visitApi.listTotals, selectVisitTotals),
  defineRoute(visitApi.get, getVisitWithDraft),
  defineRoute(visitApi.start, startVisit),
  defineRoute(visitApi.saveDraft, saveDraft),
  defineRoute(visitApi.finish, finishVisit),
  defineRoute(visitApi.abandon, abandonVisit),
  defineRoute(visitApi.addAddendum, addAddendum),
  defineRoute(visitApi.printRecord, renderRecord),
  defineRoute(visitApi.printBill, renderBill),
];
