export default /* sql */ `
-- Without these, the first page of each list reads the clinic's whole history.
create index on stock_moves (clinic_id, type, at, position) where type <> 'dispense';
create index on visits (clinic_id, created_at desc);
create index on prescriptions (clinic_id, position);
create index on follow_ups (clinic_id, closed_at desc, due);
`;
