version: '2'
overrides:
  go:
    overrides:
      - { db_type: uuid, go_type: github.com/google/uuid.UUID }
      - {
          db_type: uuid,
          nullable: true,
          go_type: { import: github.com/google/uuid, type: UUID, pointer: true },
        }
      - { db_type: timestamptz, go_type: time.Time }
      - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: pg_catalog.numeric, go_type: github.com/shopspring/decimal.Decimal }
      - { column: user_profiles.role, go_type: tagstead/server/api.Role }
      - { column: user_profiles.language, go_type: tagstead/server/api.Language }
      - { column: assets.status, go_type: tagstead/server/api.AssetStatus }
      - { column: assets.condition, go_type: tagstead/server/api.Condition }
      - { column: assets.custom, go_type: tagstead/server/api.CustomValues }
      - { column: movements.kind, go_type: tagstead/server/api.MovementKind }
      - {
          column: movements.condition,
          go_type: { import: tagstead/server/api, type: Condition, pointer: true },
        }
      - { column: stock_takes.status, go_type: tagstead/server/api.TakeStatus }
      - { column: stock_transactions.kind, go_type: tagstead/server/api.StockTransactionKind }
      - { column: verification_runs.status, go_type: tagstead/server/api.RunStatus }
      - { column: verification_items.result, go_type: tagstead/server/api.VerificationResult }
      - {
          column: verification_items.*condition,
          go_type: { import: tagstead/server/api, type: Condition, pointer: true },
        }
      - {
          column: verification_items.previous_status,
          go_type: { import: tagstead/server/api, type: AssetStatus, pointer: true },
        }
      - { column: photos.parent_type, go_type: tagstead/server/api.PhotoParentType }

# One entry per domain package.
sql:
  - &domain
    engine: postgresql
    schema: migrations
    queries: internal/accounts/queries.sql
    gen:
      go: &go
        out: internal/accounts/accountsdb
        sql_package: pgx/v5
        emit_json_tags: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
  - <<: *domain
    queries: internal/assets/queries.sql
    gen: { go: { <<: *go, out: internal/assets/assetsdb } }
  - <<: *domain
    queries: internal/organisation/queries.sql
    gen: { go: { <<: *go, out: internal/organisation/organisationdb } }
  - <<: *domain
    queries: internal/photos/queries.sql
    gen: { go: { <<: *go, out: internal/photos/photosdb } }
  - <<: *domain
    queries: internal/stock/queries.sql
    gen: { go: { <<: *go, out: internal/stock/stockdb } }
  - <<: *domain
    queries: internal/tasks/queries.sql
    gen: { go: { <<: *go, out: internal/tasks/tasksdb } }
  - <<: *domain
    queries: internal/verification/queries.sql
    gen: { go: { <<: *go, out: internal/verification/verificationdb } }
  - <<: *domain
    queries: internal/mailer/queries.sql
    gen: { go: { <<: *go, out: internal/mailer/mailerdb } }
  - <<: *domain
    queries: internal/merge/queries.sql
    gen: { go: { <<: *go, out: internal/merge/mergedb } }
