// Package weight represents weights as integers, so that sums and ties are exact.
package weight

import "math"

// Weight counts ten-thousandths of a pound, which is exact for hundredths and for ounces.
type Weight int64

// Pound is one pound.
const Pound Weight = 10_000

// FromPounds converts the wire form.
func FromPounds(pounds float64) Weight { return Weight(math.Round(pounds * float64(Pound))) }

// Pounds returns the wire form.
func (w Weight) Pounds() float64 { return float64(w) / float64(Pound) }
