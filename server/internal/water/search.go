package water

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/water/terms"
)

const (
	// minProminence equals the condition of waters_prominent_search_index.
	minProminence = 1
	// With typoPenalty, only a well-known water outranks an obscure one whose name was typed exactly.
	typoPenalty = 1.5
	// After one or two letters, a few prominent waters are a better answer than a slow, full page.
	minBroadMatchCount = 3
)

type match = db.SearchAllWatersRow

func (s *Service) searchByName(ctx context.Context, text string, limit int32) ([]contract.Water, error) {
	phrases := terms.ParsePhrases(text)
	matches, err := s.findMatches(ctx, phrases, limit)
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(matches, isProminent) {
		typoMatches, err := s.findTypoMatches(ctx, phrases, limit)
		if err != nil {
			return nil, err
		}
		matches = mergeMatches(matches, typoMatches, limit)
	}
	waters := make([]contract.Water, len(matches))
	for index, match := range matches {
		waters[index] = convertWater(match.Water)
	}
	return waters, nil
}

// findMatches reads the full index only if the prominent waters do not fill the page.
func (s *Service) findMatches(ctx context.Context, phrases []terms.Phrase, limit int32) ([]match, error) {
	if len(phrases) == 0 {
		return nil, nil
	}
	query := terms.BuildQuery(phrases)
	params := db.SearchAllWatersParams{Match: query.Match, Lookup: query.Lookup, Exact: query.Exact, RowLimit: limit}
	rows, err := s.queries.SearchProminentWaters(ctx, db.SearchProminentWatersParams(params))
	if err != nil {
		return nil, fmt.Errorf("search prominent waters: %w", err)
	}
	if len(rows) == int(limit) || query.IsBroad && len(rows) >= minBroadMatchCount {
		matches := make([]match, len(rows))
		for index, row := range rows {
			matches[index] = match(row)
		}
		return matches, nil
	}
	matches, err := s.queries.SearchAllWaters(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("search all waters: %w", err)
	}
	return matches, nil
}

func (s *Service) findTypoMatches(ctx context.Context, phrases []terms.Phrase, limit int32) ([]match, error) {
	variants := terms.ListSpellingVariants(phrases)
	if len(variants) == 0 {
		return nil, nil
	}
	knownVariants, err := s.queries.FilterKnownWordPrefixes(ctx, variants)
	if err != nil {
		return nil, fmt.Errorf("filter spelling variants: %w", err)
	}
	return s.findMatches(ctx, terms.CorrectPhrases(phrases, knownVariants), limit)
}

func mergeMatches(matches, typoMatches []match, limit int32) []match {
	for _, typoMatch := range typoMatches {
		if !slices.ContainsFunc(matches, func(match match) bool { return match.Water.ID == typoMatch.Water.ID }) {
			typoMatch.Score -= typoPenalty
			matches = append(matches, typoMatch)
		}
	}
	slices.SortStableFunc(matches, func(a, b match) int { return cmp.Compare(b.Score, a.Score) })
	return matches[:min(len(matches), int(limit))]
}

func isProminent(match match) bool {
	return match.Water.Prominence >= minProminence
}
