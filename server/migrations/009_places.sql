-- Holds its single row once the bundled gazetteer has been loaded completely.
CREATE TABLE gazetteer_status (is_loaded boolean PRIMARY KEY CHECK (is_loaded));

CREATE TABLE places (
  -- A GeoNames id, or a key derived from the source row, so that a repeated import updates.
  id text COLLATE "C" PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('neighbourhood', 'town', 'region', 'country')),
  name text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  country_code text NOT NULL,
  -- A GeoNames first-level division, such as US.ME.
  region_code text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population integer NOT NULL,
  timezone text NOT NULL
);
CREATE INDEX places_position ON places (lat, lng);
CREATE INDEX places_large_town_position ON places (lat, lng)
  WHERE kind = 'town' AND population >= 100000;

-- Places are never deleted, so there is no foreign key to check for each of a million names.
CREATE TABLE place_names (
  name_key text COLLATE "C" NOT NULL,
  place_id text COLLATE "C" NOT NULL,
  is_primary boolean NOT NULL,
  -- A copy of the place's, so that a prefix search ranks its matches without a join.
  population integer NOT NULL,
  PRIMARY KEY (name_key, place_id)
);
-- Serves short prefixes, which match up to a tenth of all names.
CREATE INDEX place_names_major ON place_names (name_key) INCLUDE (place_id, population)
  WHERE is_primary AND population >= 15000;

CREATE TABLE postcodes (
  code_key text COLLATE "C" NOT NULL,
  country_code text NOT NULL,
  place_name text NOT NULL,
  code text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (code_key, country_code, place_name)
);

-- One row per street, postcode, city and 0.1° cell, which keeps streets of one name apart even
-- in a file without postcodes or cities.
CREATE TABLE streets (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name_key text COLLATE "C" NOT NULL,
  postcode_key text COLLATE "C" NOT NULL,
  city text COLLATE "C" NOT NULL,
  cell text COLLATE "C" NOT NULL,
  name text NOT NULL,
  postcode text NOT NULL,
  -- The folded words of the city, district and region.
  area_words text[] NOT NULL,
  -- The position of one of its addresses.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  UNIQUE (name_key, postcode_key, city, cell)
);

-- There is no foreign key: its check would be planned while streets is small, and would then scan
-- that table for each row of a large import.
CREATE TABLE addresses (
  street_id bigint NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  number text NOT NULL,
  PRIMARY KEY (street_id, number_key)
);

-- Returns 22 for the key 22a, and null for a key without digits.
CREATE FUNCTION parse_house_number(number_key text) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN substring(number_key FROM '[0-9]{1,9}')::integer;
