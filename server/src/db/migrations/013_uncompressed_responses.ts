export default /* sql */ `
-- Stored responses last a week, so compressing them costs each write time and saves little.
alter table idempotency_keys set (toast_tuple_target = 8160);
`;
