-- Counts of the containers at each tier of each block, so that a yard's summary and vacancies read no stock.
CREATE TABLE block_tiers (
    block_id uuid NOT NULL REFERENCES yard_blocks ON DELETE CASCADE,
    tier smallint NOT NULL,
    container_count bigint NOT NULL,
    -- Those on which another can stand: not an open top or a flat rack.
    supporting_count bigint NOT NULL,
    PRIMARY KEY (block_id, tier)
);

INSERT INTO block_tiers
SELECT block_id, slot_tier, count(*), count(*) FILTER (WHERE container_type NOT IN ('open_top', 'flat_rack'))
FROM containers WHERE block_id IS NOT NULL GROUP BY block_id, slot_tier;

-- Its argument is 1 for the rows that a statement wrote, and -1 for those that it replaced or deleted.
CREATE FUNCTION count_block_tiers() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    sign integer := TG_ARGV[0];
BEGIN
    INSERT INTO block_tiers AS stored
    SELECT block_id, slot_tier, sign * count(*), sign * count(*) FILTER (WHERE container_type NOT IN ('open_top', 'flat_rack'))
    FROM changed_rows WHERE block_id IS NOT NULL GROUP BY block_id, slot_tier
    ON CONFLICT (block_id, tier) DO UPDATE SET
        container_count = stored.container_count + excluded.container_count,
        supporting_count = stored.supporting_count + excluded.supporting_count;
    RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON containers REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION count_block_tiers('1');
CREATE TRIGGER count_updated AFTER UPDATE ON containers REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION count_block_tiers('1');
CREATE TRIGGER count_replaced AFTER UPDATE ON containers REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION count_block_tiers('-1');
CREATE TRIGGER count_deleted AFTER DELETE ON containers REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION count_block_tiers('-1');
