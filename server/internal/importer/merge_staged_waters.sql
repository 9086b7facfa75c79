-- A long pending list makes GIN insert in bulk.
SET LOCAL gin_pending_list_limit = '256MB';
SET LOCAL work_mem = '64MB';
ANALYZE staged_waters;

-- Spots, trips, tournaments and the recent searches on phones refer to waters, so none is ever deleted.
UPDATE waters SET is_listed = false
WHERE is_listed AND NOT EXISTS (SELECT FROM staged_waters WHERE staged_waters.id = waters.id);

-- Prominent rows go first, so that searches find them on a few adjacent pages.
MERGE INTO waters AS old
USING (SELECT *, array_to_tsvector(terms) AS new_terms FROM staged_waters ORDER BY prominence DESC) AS new
ON old.id = new.id
WHEN MATCHED AND (old.name, old.type, old.state, old.county, old.alias, old.lat, old.lon, old.parent_id, old.prominence, old.search_terms, old.is_listed)
    IS DISTINCT FROM (new.name, new.type, new.state, new.county, new.alias, new.lat, new.lon, new.parent_id, new.prominence, new.new_terms, true) THEN
    UPDATE SET name = new.name, type = new.type, state = new.state, county = new.county, alias = new.alias, lat = new.lat, lon = new.lon,
        parent_id = new.parent_id, prominence = new.prominence, search_terms = new.new_terms, is_listed = true
WHEN NOT MATCHED THEN
    INSERT (id, name, type, state, county, alias, lat, lon, parent_id, gauge_site_id, tide_station_id, prominence, search_terms)
    VALUES (new.id, new.name, new.type, new.state, new.county, new.alias, new.lat, new.lon, new.parent_id, new.gauge_site_id,
        new.tide_station_id, new.prominence, new.new_terms);

-- A word that is no longer listed stays: as a correction it merely matches nothing.
INSERT INTO water_words
SELECT DISTINCT term FROM staged_waters, unnest(terms) AS term WHERE term NOT LIKE '=%' AND term NOT LIKE '@%'
ON CONFLICT DO NOTHING;

-- Every search would scan the pending lists until the next vacuum.
SELECT gin_clean_pending_list('waters_search_index'), gin_clean_pending_list('waters_prominent_search_index');
ANALYZE waters, water_words;
