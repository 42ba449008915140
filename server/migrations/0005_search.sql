-- Maps an index row to its record. Ids grow with creation, so descending id is newest first.
CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    record_id BLOB NOT NULL,
    record_type TEXT NOT NULL,
    UNIQUE (record_id, record_type)
) STRICT;

-- `scope` is one token that narrows a query inside the index. `terms` is normalized by the server.
CREATE VIRTUAL TABLE search_index USING fts5 (
    scope, terms, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2 3'
);

CREATE VIRTUAL TABLE search_terms USING fts5vocab (search_index, instance);
