-- Each block keeps the count of its containers, so that a yard's summary reads no stock.
ALTER TABLE yard_blocks ADD COLUMN container_count bigint NOT NULL DEFAULT 0;
UPDATE yard_blocks SET container_count = (SELECT count(*) FROM containers WHERE block_id = yard_blocks.id);

-- Its argument is 1 for the rows that a statement wrote, and -1 for those that it replaced or deleted.
CREATE FUNCTION count_block_containers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE yard_blocks SET container_count = container_count + TG_ARGV[0]::integer * changed.row_count
    FROM (SELECT block_id, count(*) AS row_count FROM changed_rows GROUP BY block_id) changed
    WHERE yard_blocks.id = changed.block_id;
    RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON containers REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION count_block_containers('1');
CREATE TRIGGER count_updated AFTER UPDATE ON containers REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION count_block_containers('1');
CREATE TRIGGER count_replaced AFTER UPDATE ON containers REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION count_block_containers('-1');
CREATE TRIGGER count_deleted AFTER DELETE ON containers REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION count_block_containers('-1');
