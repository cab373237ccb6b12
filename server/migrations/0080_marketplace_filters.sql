-- Without these, a filter that matches few loads reads every listed load.
CREATE INDEX loads_listed_by_size ON loads (container_size, id) WHERE status IN ('open', 'matched');
CREATE INDEX loads_listed_by_price ON loads (target_price) WHERE status IN ('open', 'matched');
