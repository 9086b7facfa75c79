version: '2'
linters:
  enable:
    [bodyclose, copyloopvar, errorlint, gocritic, intrange, misspell, modernize, nilerr, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
  settings:
    misspell:
      # The specification's name for the action.
      ignore-rules: [finalise]
formatters:
  enable: [gofmt, golines]
  settings:
    golines: { max-len: 120 }
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
