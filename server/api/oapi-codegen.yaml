package: api
output: api/api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # No route refers to the change payload schemas, so pruning would remove them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
