package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"strconv"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/exporter"
	"tagstead/server/internal/importer"
	"tagstead/server/internal/labels"
)

const maxRefusalCount = 1000

var exportContentTypes = map[api.ExportFormat]string{
	api.ExportFormatCsv:  "text/csv; charset=utf-8",
	api.ExportFormatXlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

func (s *server) prepareImport(ctx context.Context, form *multipart.Reader) (*importer.Import, error) {
	request, err := importer.ReadRequest(getActor(ctx), form)
	if err != nil {
		return nil, err
	}
	return importer.Prepare(ctx, s.Pool, request)
}

func getBoundedReport(prepared *importer.Import) api.ImportReport {
	report := prepared.GetReport()
	report.Refusals = report.Refusals[:min(len(report.Refusals), maxRefusalCount)]
	return report
}

func (s *server) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	prepared, err := s.prepareImport(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	return api.PreviewImport200JSONResponse(getBoundedReport(prepared)), nil
}

func (s *server) ApplyImport(ctx context.Context, request api.ApplyImportRequestObject) (api.ApplyImportResponseObject, error) {
	prepared, err := s.prepareImport(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	return importEventStream(func(sendEvent func(event any)) {
		err := prepared.Apply(ctx, func(ratio float64) { sendEvent(api.ImportEvent{ProgressRatio: &ratio}) })
		if err != nil {
			sendEvent(map[string]any{"problem": s.describeProblem(ctx, err)})
			return
		}
		sendEvent(api.ImportEvent{Report: new(getBoundedReport(prepared))})
	}), prepared.Validate()
}

// importEventStream runs while the response is written, and each of its events reaches the client at once.
type importEventStream func(sendEvent func(event any))

func (run importEventStream) VisitApplyImportResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/x-ndjson")
	// Stops nginx from buffering the events.
	w.Header().Set("X-Accel-Buffering", "no")
	run(func(event any) {
		// A client that is gone cancels the request's context, which rolls the import back.
		if err := json.NewEncoder(w).Encode(event); err == nil {
			_ = http.NewResponseController(w).Flush()
		}
	})
	return nil
}

func (s *server) GetExport(ctx context.Context, request api.GetExportRequestObject) (api.GetExportResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	if err := actor.RequireRole(access.Supervisors); err != nil {
		return nil, err
	}
	export := exporter.Request{OrgID: actor.OrgID, Type: request.Type, Format: params.Format, ID: params.ID}
	if params.Language != nil {
		export.Language = *params.Language
	}
	return exportResponse{export, func(output io.Writer) error { return exporter.Write(ctx, s.Pool, export, output) }}, nil
}

// exportResponse completes the file on disk before it sends any, so that a failure is a problem and not a truncated
// file, and a slow download holds no database connection.
type exportResponse struct {
	request   exporter.Request
	writeFile func(output io.Writer) error
}

func (e exportResponse) VisitGetExportResponse(w http.ResponseWriter) error {
	file, err := os.CreateTemp("", "tagstead-export-")
	if err != nil {
		return fmt.Errorf("create the export's temporary file: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()
	if err := e.writeFile(file); err != nil {
		return err
	}
	byteCount, err := file.Seek(0, io.SeekCurrent)
	if err != nil {
		return fmt.Errorf("measure the export's temporary file: %w", err)
	}
	w.Header().Set("Content-Type", exportContentTypes[e.request.Format])
	w.Header().Set("Content-Disposition", fmt.Sprintf(`attachment; filename="%s.%s"`, e.request.Type, e.request.Format))
	w.Header().Set("Content-Length", strconv.FormatInt(byteCount, 10))
	_, err = io.Copy(w, io.NewSectionReader(file, 0, byteCount))
	return err
}

func (s *server) CreateLabels(ctx context.Context, request api.CreateLabelsRequestObject) (api.CreateLabelsResponseObject, error) {
	var document bytes.Buffer
	err := labels.Write(ctx, s.Pool, getActor(ctx).OrgID, *request.Body, &document)
	return api.CreateLabels200ApplicationPdfResponse{Body: &document, ContentLength: int64(document.Len())}, err
}
