package: contract
output: internal/contract/contract.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # WebSocket messages are schemas that no operation refers to.
  skip-prune: true
