-- Discover reads only the two listing tables. The triggers at the end are their only writers.

-- The half-degree grid of server/src/features/search/geometry.ts. Online events are in cell -1.
CREATE FUNCTION compute_grid_cell(lat float8, lng float8) RETURNS int
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN coalesce(floor((lat + 90) * 2)::int * 720 + floor((lng + 180) * 2)::int % 720, -1);

-- Between two unit vectors this is four times the haversine of their angle, so comparing it is the
-- haversine test without trigonometry per row.
CREATE FUNCTION compute_squared_chord(x1 float8, y1 float8, z1 float8, x2 float8, y2 float8, z2 float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (x1 - x2) * (x1 - x2) + (y1 - y2) * (y1 - y2) + (z1 - z2) * (z1 - z2);

CREATE FUNCTION encode_style_mask(styles text[]) RETURNS int
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT coalesce(bit_or(1 << (array_position(list_yoga_styles(), style) - 1)), 0)
    FROM unnest(styles) style
  );
END $$;

-- Grows by one for every 19% more followers, so that few follows rewrite a listing.
CREATE FUNCTION compute_popularity(follower_count int) RETURNS int
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(ln(follower_count + 1) / ln(1.19::float8));

CREATE VIEW teacher_listing_source AS
SELECT profile.user_id AS teacher_id,
  cosd(primary_lat) * cosd(primary_lng) AS x,
  cosd(primary_lat) * sind(primary_lng) AS y,
  sind(primary_lat) AS z,
  compute_grid_cell(primary_lat, primary_lng) AS cell,
  encode_style_mask(profile.styles) AS style_mask,
  compute_popularity(follower_count) AS popularity,
  profile.is_active AND account.suspended_at IS NULL AS is_listed,
  left(fold_search_text(display_name), 60) COLLATE "C" AS sort_name,
  build_word_vector(display_name) AS words
FROM teacher_profiles profile JOIN users account ON account.id = profile.user_id;

CREATE TABLE teacher_listings (
  LIKE teacher_listing_source,
  PRIMARY KEY (teacher_id),
  FOREIGN KEY (teacher_id) REFERENCES teacher_profiles ON DELETE CASCADE
);
CREATE INDEX teacher_listings_cell ON teacher_listings (cell)
  INCLUDE (style_mask, x, y, z, teacher_id, popularity) WHERE is_listed;
CREATE INDEX teacher_listings_name ON teacher_listings (sort_name, teacher_id) WHERE is_listed;
CREATE INDEX teacher_listings_popularity ON teacher_listings (popularity DESC, teacher_id)
  WHERE is_listed;
CREATE INDEX teacher_listings_words ON teacher_listings
  USING gin (list_word_keys(words)) WITH (fastupdate = off);

CREATE VIEW event_listing_source AS
SELECT event.id AS event_id, event.teacher_id, series_id, start_at,
  point.lat, point.lng,
  cosd(point.lat) * cosd(point.lng) AS x,
  cosd(point.lat) * sind(point.lng) AS y,
  sind(point.lat) AS z,
  compute_grid_cell(point.lat, point.lng) AS cell,
  left(start_local, 10)::date AS local_date,
  encode_style_mask(styles) AS style_mask,
  array_position('{class,workshop,retreat,training,other}', type) - 1 AS type_index,
  array_position(list_yoga_styles(), styles[1]) AS first_style_index,
  build_word_vector(title) || teacher.words AS words,
  styles
FROM events event
JOIN teacher_listings teacher USING (teacher_id)
LEFT JOIN LATERAL (SELECT public_lat AS lat, public_lng AS lng) point ON mode = 'in_person'
WHERE status = 'published';

CREATE TABLE event_listings (
  LIKE event_listing_source,
  PRIMARY KEY (event_id),
  FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE
);
-- The first four include every filtered column, so a scan that rejects rows never reads the table.
CREATE INDEX event_listings_cell ON event_listings (cell, start_at, event_id)
  INCLUDE (style_mask, type_index, teacher_id, local_date, x, y, z, series_id, words);
CREATE INDEX event_listings_cell_type ON event_listings (cell, type_index, start_at, event_id)
  INCLUDE (style_mask, teacher_id, local_date, x, y, z, series_id, words);
CREATE INDEX event_listings_start ON event_listings (start_at, event_id)
  INCLUDE (style_mask, type_index, teacher_id, local_date, cell, series_id, words);
CREATE INDEX event_listings_position ON event_listings (type_index, lat, lng, start_at) INCLUDE (
  style_mask, cell, x, y, z, first_style_index, teacher_id, event_id, local_date, series_id, words
) WHERE lat IS NOT NULL;
CREATE INDEX event_listings_teacher ON event_listings (teacher_id, start_at, event_id);
CREATE INDEX event_listings_series ON event_listings (series_id, start_at, event_id)
  WHERE series_id IS NOT NULL;
CREATE INDEX event_listings_words ON event_listings
  USING gin (list_word_keys(words), (ARRAY[cell]), styles, (ARRAY[type_index])) WITH (fastupdate = off);

CREATE FUNCTION refresh_event_listing(target_event_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  listing event_listings;
BEGIN
  DELETE FROM event_listings WHERE event_id = target_event_id;
  INSERT INTO event_listings SELECT * FROM event_listing_source WHERE event_id = target_event_id
  RETURNING * INTO listing;
  IF FOUND THEN
    PERFORM add_search_words(listing.teacher_id, listing.words);
  END IF;
END $$;

CREATE FUNCTION refresh_teacher_listing(target_teacher_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  listing teacher_listings;
BEGIN
  -- Locking first makes the next statement see a concurrent change to the other source table.
  PERFORM FROM teacher_listings WHERE teacher_id = target_teacher_id FOR NO KEY UPDATE;
  INSERT INTO teacher_listings
  SELECT * FROM teacher_listing_source WHERE teacher_id = target_teacher_id
  ON CONFLICT (teacher_id) DO UPDATE SET
    x = excluded.x, y = excluded.y, z = excluded.z, cell = excluded.cell,
    style_mask = excluded.style_mask, popularity = excluded.popularity,
    is_listed = excluded.is_listed, sort_name = excluded.sort_name, words = excluded.words
  RETURNING * INTO listing;
  IF FOUND THEN
    PERFORM add_search_words(listing.teacher_id, listing.words);
  END IF;
END $$;

CREATE FUNCTION index_changed_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Conflicts only with the lock in index_changed_user, so a listing never keeps a former name.
  PERFORM FROM teacher_listings WHERE teacher_id = NEW.teacher_id FOR KEY SHARE;
  PERFORM refresh_event_listing(NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER index_inserted AFTER INSERT ON events
FOR EACH ROW WHEN (NEW.status = 'published') EXECUTE FUNCTION index_changed_event();

CREATE TRIGGER index_updated AFTER UPDATE ON events
FOR EACH ROW WHEN ('published' IN (OLD.status, NEW.status)) EXECUTE FUNCTION index_changed_event();

CREATE FUNCTION index_changed_teacher() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_teacher_listing(NEW.user_id);
  RETURN NULL;
END $$;

CREATE TRIGGER index_saved
AFTER INSERT OR UPDATE OF is_active, styles, primary_lat, primary_lng ON teacher_profiles
FOR EACH ROW EXECUTE FUNCTION index_changed_teacher();

CREATE TRIGGER index_popularity AFTER UPDATE OF follower_count ON teacher_profiles
FOR EACH ROW WHEN (compute_popularity(OLD.follower_count) <> compute_popularity(NEW.follower_count))
EXECUTE FUNCTION index_changed_teacher();

CREATE FUNCTION index_changed_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_teacher_listing(NEW.id);
  IF OLD.display_name <> NEW.display_name THEN
    PERFORM FROM teacher_listings WHERE teacher_id = NEW.id FOR UPDATE;
    PERFORM refresh_event_listing(event_id) FROM event_listings WHERE teacher_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER index_updated AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.display_name, OLD.suspended_at) IS DISTINCT FROM (NEW.display_name, NEW.suspended_at))
EXECUTE FUNCTION index_changed_user();
