-- Removes accents, Hebrew and Arabic vowel points and invisible characters. The vowel signs of
-- Indic scripts and the voicing marks of kana are part of the spelling, so they stay, and NFC
-- recomposes kana and Hangul.
CREATE FUNCTION remove_diacritics(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN normalize(
  regexp_replace(
    normalize(input, NFKD),
    '[\u00AD\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0640\u064B-\u065F\u0670'
      || '\u1AB0-\u1AFF\u1DC0-\u1DFF\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]',
    '', 'g'),
  NFC);

-- Spells the lower-case letters and the dashes that have no Unicode decomposition as a plain
-- keyboard types them.
CREATE FUNCTION replace_special_letters(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(replace(replace(replace(
  translate(input, 'øłđðıħŧŋəς‐–—−', 'olddihtneσ----'),
  'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');

-- The form in which both indexed text and queries are compared. The explicit collations make the
-- result independent of the database's locale.
CREATE FUNCTION fold_search_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN octet_length(input) = char_length(input) THEN lower(replace(input, '`', '''') COLLATE "C")
  -- Apostrophes come first because NFKD turns an acute accent typed as one into a space.
  ELSE replace_special_letters(
    lower(remove_diacritics(translate(input, '’‘ʼʻʾʿ´`′', repeat('''', 9))) COLLATE "und-x-icu")
      COLLATE "C")
END;
