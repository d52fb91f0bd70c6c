-- The search index: two narrow tables that triggers keep in step with postings, sites and companies.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE COLLATION search_letters (provider = icu, locale = 'und');
--> statement-breakpoint
-- Lower case with no accents and no ß, whatever the database's locale.
CREATE FUNCTION search_plain(typed text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(
  translate(
    lower(normalize(regexp_replace(normalize(typed, NFD), '[\u0300-\u036f]', '', 'g')) COLLATE search_letters),
    'łøđıς', 'lodiσ'),
  'ß', 'ss');
--> statement-breakpoint
-- The form of searched text, in which Bäcker, Baecker and Backer are one word. That swallows the e of Bau-elektriker,
-- so each word's rest from such an e is added.
CREATE FUNCTION search_text(typed text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  rest text := search_plain(typed);
  whole text := rest;
BEGIN
  LOOP
    rest := substring(rest FROM '[aou](e.*)');
    EXIT WHEN rest IS NULL;
    whole := whole || ' ' || substring(rest FROM '\S+');
  END LOOP;
  RETURN regexp_replace(whole, '([aou])e+', '\1', 'g');
END $$;
--> statement-breakpoint
-- A point's 10-character geohash as a number: the bits of longitude and latitude in turn.
CREATE FUNCTION search_cell(lat float8, lng float8) RETURNS bigint LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  x bigint := least(floor((lng + 180) / 360 * 2 ^ 25), 2 ^ 25 - 1);
  y bigint := least(floor((lat + 90) / 180 * 2 ^ 25), 2 ^ 25 - 1);
  cell bigint := 0;
BEGIN
  FOR place IN REVERSE 24..0 LOOP
    cell := cell * 4 + ((x >> place) & 1) * 2 + ((y >> place) & 1);
  END LOOP;
  RETURN cell;
END $$;
--> statement-breakpoint
-- One byte for each language and level that a posting needs.
CREATE FUNCTION search_languages(skills jsonb) RETURNS bytea LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  codes text[] := '{de,en,tr,ar,ru,uk,pl,fr,es,it,ro,nl,pt,el,hr,sr,bs,sq,bg,cs,hu,da,sv,fa,ku,hi,vi,zh,ja,ko}';
  levels text[] := '{A1,A2,B1,B2,C1,C2,native}';
  needs bytea := '';
BEGIN
  FOR place IN 0..jsonb_array_length(skills) - 1 LOOP
    needs := needs || set_byte('\x00', 0,
      (array_position(codes, skills -> place ->> 'code') - 1) * cardinality(levels)
      + array_position(levels, skills -> place ->> 'level') - 1);
  END LOOP;
  RETURN needs;
END $$;
--> statement-breakpoint
-- Published postings only. Enums are positions in the contract's lists; no filter has to allow for a null.
CREATE TABLE search_postings (
  cell bigint NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  published_at timestamptz NOT NULL,
  experience real NOT NULL,
  salary integer NOT NULL,
  starts_on date NOT NULL,
  type smallint NOT NULL,
  industry smallint NOT NULL,
  qualification smallint NOT NULL,
  remote boolean NOT NULL,
  languages bytea NOT NULL,
  posting_id text COLLATE "C" PRIMARY KEY,
  site_id text COLLATE "C" NOT NULL,
  company_id text COLLATE "C" NOT NULL,
  words text COLLATE "C" NOT NULL
) WITH (
  -- An index answers alone only for pages that a vacuum has seen since they last changed.
  autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002, vacuum_index_cleanup = on
);
--> statement-breakpoint
CREATE VIEW search_posting_rows AS
SELECT
  search_cell(s.lat, s.lng) AS cell,
  s.lat,
  s.lng,
  coalesce(p.published_at, p.created_at) AS published_at,
  p.min_experience_years AS experience,
  coalesce(p.salary_max, p.salary_min, 2147483647) AS salary,
  coalesce(p.start_date, 'infinity') AS starts_on,
  array_position('{apprenticeship,skilled,internship}', p.type) - 1 AS type,
  array_position('{crafts,construction,manufacturing,automotive,it,energy,logistics,retail,hospitality,health,social,finance,office,media,public,agriculture,science,other}', p.industry) - 1 AS industry,
  array_position('{none,Hauptschule,Realschule,Abitur,vocational,bachelor,master}', p.required_qualification) - 1 AS qualification,
  p.remote_possible AS remote,
  search_languages(p.languages) AS languages,
  p.id AS posting_id,
  p.site_id,
  p.company_id,
  -- Longer than any title and name, and short enough for an index entry.
  left(search_text(p.title || ' ' || c.name), 640) AS words
FROM postings p
JOIN sites s ON s.id = p.site_id
JOIN companies c ON c.id = p.company_id
WHERE p.status = 'published';
--> statement-breakpoint
-- The filters are keys, which the index checks several times faster than the executor would.
CREATE INDEX search_postings_cell ON search_postings
  (cell, type, qualification, experience, salary, starts_on, remote)
  INCLUDE (site_id, posting_id, languages, lat, lng);
--> statement-breakpoint
CREATE INDEX search_postings_industry ON search_postings
  (industry, cell, type, qualification, experience, salary, starts_on, remote)
  INCLUDE (site_id, posting_id, languages, lat, lng);
--> statement-breakpoint
CREATE INDEX search_postings_cell_words ON search_postings
  (cell, type, qualification, experience, salary, starts_on, remote)
  INCLUDE (site_id, posting_id, languages, words, lat, lng);
--> statement-breakpoint
CREATE INDEX search_postings_newest ON search_postings (published_at, posting_id)
  INCLUDE (languages, remote, type, industry, qualification, experience, salary, starts_on, lat, lng);
--> statement-breakpoint
CREATE INDEX search_postings_site ON search_postings (site_id);
--> statement-breakpoint
CREATE INDEX search_postings_company ON search_postings (company_id);
--> statement-breakpoint
CREATE INDEX search_postings_words ON search_postings
  USING gin (words gin_trgm_ops, (ARRAY[cell >> 30, cell >> 32, cell >> 34])) WITH (fastupdate = off);
--> statement-breakpoint
-- Sites with published postings: how many, and all that a marker shows.
CREATE TABLE search_sites (
  cell bigint NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  postings integer NOT NULL,
  site_id text COLLATE "C" NOT NULL,
  company_id text NOT NULL,
  name text NOT NULL,
  logo_id text,
  PRIMARY KEY (site_id) INCLUDE (company_id, name, logo_id)
) WITH (
  autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002, vacuum_index_cleanup = on
);
--> statement-breakpoint
CREATE VIEW search_site_rows AS
SELECT counted.*, c.name, c.logo_id
FROM (
  SELECT cell, lat, lng, count(*) AS postings, site_id, company_id
  FROM search_postings GROUP BY site_id, cell, lat, lng, company_id
) counted
JOIN companies c ON c.id = counted.company_id;
--> statement-breakpoint
CREATE INDEX search_sites_cell ON search_sites (cell) INCLUDE (lat, lng, postings, site_id);
--> statement-breakpoint
-- Runs at commit, when its transaction needs no further row lock, and in turn for each company. So it reads what every
-- earlier writer has committed, and a posting published while its pin moves cannot keep the old point.
CREATE FUNCTION search_follow() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  company text;
  changed text[];
  touched text[];
BEGIN
  IF TG_TABLE_NAME = 'companies' THEN company := NEW.id; ELSE company := coalesce(NEW.company_id, OLD.company_id); END IF;
  -- Companies share 1,024 locks, so that a bulk load cannot fill the lock table.
  PERFORM pg_advisory_xact_lock(hashtext('search'), hashtext(company) & 1023);

  CASE TG_TABLE_NAME
    WHEN 'postings' THEN changed := ARRAY[coalesce(NEW.id, OLD.id)];
    WHEN 'sites' THEN changed := ARRAY(SELECT posting_id FROM search_postings WHERE site_id = NEW.id);
    ELSE
      changed := ARRAY(SELECT posting_id FROM search_postings WHERE company_id = NEW.id AND OLD.name <> NEW.name);
      touched := ARRAY(SELECT id FROM sites WHERE company_id = NEW.id);
  END CASE;

  WITH gone AS (DELETE FROM search_postings WHERE posting_id = ANY (changed) RETURNING site_id)
  SELECT touched || array_agg(site_id) INTO touched FROM gone;
  WITH come AS (INSERT INTO search_postings SELECT * FROM search_posting_rows WHERE posting_id = ANY (changed) RETURNING site_id)
  SELECT touched || array_agg(site_id) INTO touched FROM come;

  DELETE FROM search_sites WHERE site_id = ANY (touched);
  INSERT INTO search_sites SELECT * FROM search_site_rows WHERE site_id = ANY (touched);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER search_follows_new_posting AFTER INSERT ON postings INITIALLY DEFERRED
FOR EACH ROW WHEN (NEW.status = 'published') EXECUTE FUNCTION search_follow();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER search_follows_posting
AFTER UPDATE OF status, published_at, site_id, title, type, industry, min_experience_years, salary_min, salary_max,
  required_qualification, languages, remote_possible, start_date ON postings INITIALLY DEFERRED
FOR EACH ROW WHEN ('published' IN (OLD.status, NEW.status)) EXECUTE FUNCTION search_follow();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER search_follows_deleted_posting AFTER DELETE ON postings INITIALLY DEFERRED
FOR EACH ROW WHEN (OLD.status = 'published') EXECUTE FUNCTION search_follow();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER search_follows_site AFTER UPDATE OF lat, lng ON sites INITIALLY DEFERRED
FOR EACH ROW WHEN ((OLD.lat, OLD.lng) <> (NEW.lat, NEW.lng)) EXECUTE FUNCTION search_follow();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER search_follows_company AFTER UPDATE OF name, logo_id ON companies INITIALLY DEFERRED
FOR EACH ROW WHEN ((OLD.name, OLD.logo_id) IS DISTINCT FROM (NEW.name, NEW.logo_id)) EXECUTE FUNCTION search_follow();
