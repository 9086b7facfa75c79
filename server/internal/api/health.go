package api

import (
	"context"
	"errors"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

func (s *Server) CheckHealth(
	context.Context,
	contract.CheckHealthRequestObject,
) (contract.CheckHealthResponseObject, error) {
	return contract.CheckHealth204Response{}, nil
}

func (s *Server) CheckReadiness(
	ctx context.Context,
	_ contract.CheckReadinessRequestObject,
) (contract.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, errors.Join(problem.Unavailable("The database does not answer."), err)
	}
	return contract.CheckReadiness204Response{}, nil
}
