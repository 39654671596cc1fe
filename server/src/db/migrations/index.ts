import accounts from './001_accounts';
import patients from './002_patients';
import appointments from './003_appointments';
import queue from './004_queue';
import pharmacy from './005_pharmacy';
import storefront from './006_storefront';
import visits from './007_visits';
import prescriptions from './008_prescriptions';
import followUps from './009_follow_ups';
import content from './010_content';
import history from './011_history';
import itemSales from './012_item_sales';
import uncompressedResponses from './013_uncompressed_responses';
import listIndexes from './014_list_indexes';

/** Applied in name order. A released migration is never edited: add a new one. */
export const MIGRATIONS: Record<string, string> = {
  '001_accounts': accounts,
  '002_patients': patients,
  '003_appointments': appointments,
  '004_queue': queue,
  '005_pharmacy': pharmacy,
  '006_storefront': storefront,
  '007_visits': visits,
  '008_prescriptions': prescriptions,
  '009_follow_ups': followUps,
  '010_content': content,
  '011_history': history,
  '012_item_sales': itemSales,
  '013_uncompressed_responses': uncompressedResponses,
  '014_list_indexes': listIndexes,
};
