-- Splits text into folded words. Scripts written without spaces yield overlapping character pairs,
-- so that a search matches inside a phrase. A symbol such as % or an emoji is a word of its own.
CREATE FUNCTION split_search_words(input text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  separators CONSTANT text :=
    '[-\s,.:;!?"/|()\[\]¡¿«»·\u060C\u061B\u061F\u0964\u0965\u2015-\u2029\u3001\u3002\u3008-\u301F\u30FB]';
  spaced_letters CONSTANT text :=
    '[a-z0-9\u00DF-\u0DFF\u10A0-\u177F\u1800-\u1FFF\u2C00-\u2DFF\uA4D0-\uABFF\U00010000-\U0001EFFF]';
  unspaced_letters CONSTANT text :=
    '[\u0E00-\u109F\u1780-\u17FF\u3005\u3040-\u9FFF\uAC00-\uD7AF\U00020000-\U0003FFFF]';
  -- Folding can lengthen text. The limit keeps a listing within the size of a b-tree entry.
  folded CONSTANT text COLLATE "C" := left(replace(fold_search_text(input), '''', ''), 100);
BEGIN
  RETURN ARRAY(
    SELECT coalesce(substr(match[1], start_index, 2), match[2])
    FROM regexp_matches(
        regexp_replace(folded, separators, ' ', 'g'),
        '(' || unspaced_letters || '+)|(' || spaced_letters || '+|[^ ])', 'g'
      ) match,
      generate_series(1, coalesce(char_length(match[1]), 1)) start_index
  );
END $$;

-- Also indexes what follows an apostrophe, so that both "obrien" and "brien" find O'Brien.
CREATE FUNCTION build_word_vector(input text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN array_to_tsvector(split_search_words(input) || ARRAY(
    SELECT match[1] FROM regexp_matches(fold_search_text(input), '''([a-z]{2,})', 'g') match
  ));
END $$;

-- The keys of the word index. GIN reads every entry under a prefix before it intersects anything,
-- but skips through the lists of exact keys, so each prefix is a key. So is each pair of three-letter
-- beginnings, which makes two common words as cheap as their combination is rare.
CREATE FUNCTION list_word_keys(words tsvector) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10000 AS $$
BEGIN
  RETURN array_to_tsvector(ARRAY(
    WITH prefixes AS (
      SELECT left(word, prefix_length) COLLATE "C" AS prefix
      FROM unnest(tsvector_to_array(words)) word, generate_series(1, char_length(word)) prefix_length
    ), stems AS (
      SELECT prefix AS stem FROM prefixes WHERE char_length(prefix) = 3 AND prefix ~ '^[a-z]+$'
    )
    TABLE prefixes
    UNION ALL
    SELECT first.stem || ' ' || second.stem FROM stems first JOIN stems second ON first.stem < second.stem
  ));
END $$;

-- The vocabulary for typo correction. Rows belong to a teacher and are not unique, so concurrent
-- writers never wait for each other. A word that is no longer in use corrects to an empty result.
CREATE TABLE search_words (
  teacher_id uuid NOT NULL REFERENCES teacher_profiles ON DELETE CASCADE,
  word text COLLATE "C" NOT NULL
);
CREATE INDEX search_words_teacher ON search_words (teacher_id, word);
CREATE INDEX search_words_word ON search_words (word);

CREATE FUNCTION add_search_words(owner_id uuid, words tsvector) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_words (teacher_id, word)
  SELECT owner_id, unnest(tsvector_to_array(words))
  EXCEPT SELECT teacher_id, word FROM search_words WHERE teacher_id = owner_id;
END $$;

-- Lists the word beginnings in the vocabulary that are one typo away from `typed`. Below four
-- letters only a swap counts, because any other edit would match unrelated words.
CREATE FUNCTION list_word_corrections(typed text) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    WITH RECURSIVE splits AS (
      SELECT left(typed, index) AS head, substr(typed, index + 1) AS tail
      FROM generate_series(0, char_length(typed) - 1) index
    ), branches AS (
      -- Skips through the index to each letter that follows `head`, so no alphabet is assumed. It
      -- stops at U+3000, where the thousands of Chinese, Japanese and Korean characters begin.
      SELECT head, tail, (
        SELECT left(min(word), char_length(head) + 1) FROM search_words WHERE word > head
      ) AS branch
      FROM splits WHERE char_length(typed) >= 4
      UNION ALL
      SELECT head, tail, (
        SELECT left(min(word), char_length(head) + 1) FROM search_words
        WHERE word > branch || U&'\+10FFFF'
      )
      FROM branches WHERE branch ^@ head AND branch < head || U&'\3000'
    ), variants (variant) AS (
      SELECT unnest(ARRAY[branch || tail, branch || substr(tail, 2)])
      FROM branches WHERE branch ^@ head
      UNION
      SELECT head || substr(tail, 2) FROM splits WHERE char_length(typed) >= 4
      UNION
      SELECT head || reverse(left(tail, 2)) || substr(tail, 3)
      FROM splits WHERE char_length(typed) >= 3
    ), known AS (
      SELECT variant FROM variants
      WHERE variant <> typed AND (SELECT min(word) FROM search_words WHERE word >= variant) ^@ variant
    )
    SELECT variant FROM known longer WHERE NOT EXISTS (
      SELECT FROM known WHERE longer.variant ^@ known.variant AND longer.variant <> known.variant
    )
  );
END $$;
