package scoring

type rank struct {
	place  int
	isTied bool
}

// rankSorted assigns standard competition ranks (1, 2, 2, 4) to items that are sorted by compare.
func rankSorted[T any](items []T, compare func(a, b T) int) []rank {
	ranks := make([]rank, len(items))
	for index := range items {
		if index > 0 && compare(items[index-1], items[index]) == 0 {
			ranks[index-1].isTied = true
			ranks[index] = ranks[index-1]
		} else {
			ranks[index].place = index + 1
		}
	}
	return ranks
}
