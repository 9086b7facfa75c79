package account

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
)

// hashSecret returns the stored form of a token or code. Both are random, and a code
// expires in 15 minutes, so a slow password hash would add nothing.
func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}

// generateSignInCode returns 8 uniformly random digits.
func generateSignInCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%08d", number), nil
}
