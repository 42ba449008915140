//! The accepted file formats. A file needs a listed extension and the container that goes with it;
//! the media type that the client declares is ignored.

use std::fs::File;
use std::io::{BufReader, Read};
use std::path::Path;

use lofty::config::ParseOptions;
use lofty::file::AudioFile;
use lofty::mp4::{Mp4Codec, Mp4File};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};

use super::model::AttachmentKind;
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAXIMUM_VOICE_SECONDS: i64 = 120;
const HEADER_BYTES: u64 = 8192;
const COMPOUND_FILE_SIGNATURE: [u8; 8] = [0xD0, 0xCF, 0x11, 0xE0, 0xA1, 0xB1, 0x1A, 0xE1];
const UTF16_BYTE_ORDER_MARKS: [[u8; 2]; 2] = [[0xFF, 0xFE], [0xFE, 0xFF]];

/// Tests the first `HEADER_BYTES` of a file.
type ContainerMatcher = fn(&[u8]) -> bool;

/// Extension, media type and container.
const FORMATS: &[(&str, &str, ContainerMatcher)] = {
    use infer::archive::{is_pdf, is_zip};
    use infer::image::{is_gif, is_jpeg, is_png, is_webp};
    &[
        ("jpg", "image/jpeg", is_jpeg),
        ("jpeg", "image/jpeg", is_jpeg),
        ("png", "image/png", is_png),
        ("gif", "image/gif", is_gif),
        ("webp", "image/webp", is_webp),
        ("pdf", "application/pdf", is_pdf),
        ("doc", "application/msword", is_compound_file),
        ("xls", "application/vnd.ms-excel", is_compound_file),
        ("ppt", "application/vnd.ms-powerpoint", is_compound_file),
        ("docx", "application/vnd.openxmlformats-officedocument.wordprocessingml.document", is_zip),
        ("xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", is_zip),
        (
            "pptx",
            "application/vnd.openxmlformats-officedocument.presentationml.presentation",
            is_zip,
        ),
        ("odt", "application/vnd.oasis.opendocument.text", is_zip),
        ("ods", "application/vnd.oasis.opendocument.spreadsheet", is_zip),
        ("odp", "application/vnd.oasis.opendocument.presentation", is_zip),
        ("csv", "text/csv", is_text),
        ("txt", "text/plain", is_text),
        ("zip", "application/zip", is_zip),
        ("m4a", "audio/mp4", is_mp4),
    ]
};

/// Lists the extensions in the OpenAPI document, against which the app's own list is type-checked.
pub struct FileExtension;

impl utoipa::PartialSchema for FileExtension {
    fn schema() -> RefOr<Schema> {
        let extensions = FORMATS.iter().map(|(extension, ..)| *extension);
        ObjectBuilder::new().schema_type(Type::String).enum_values(Some(extensions)).into()
    }
}

impl utoipa::ToSchema for FileExtension {}

pub struct DetectedFormat {
    pub mime: &'static str,
    pub duration_sec: Option<i64>,
}

/// Checks the content at `path` against the extension of `file_name` and against `kind`. Blocks.
pub fn detect_format(
    path: &Path,
    file_name: &str,
    kind: AttachmentKind,
) -> ApiResult<DetectedFormat> {
    let extension = file_name.rsplit_once('.').unwrap_or_default().1.to_lowercase();
    let Some(&(_, mime, matches_container)) = FORMATS.iter().find(|format| format.0 == extension)
    else {
        return Err(build_unsupported_error(format!("extension {extension:?} is not accepted")));
    };
    let mut header = Vec::new();
    File::open(path)?.take(HEADER_BYTES).read_to_end(&mut header)?;
    if !matches_container(&header) {
        return Err(build_unsupported_error(format!("content of file is not {mime}")));
    }
    if kind == AttachmentKind::Image && !mime.starts_with("image/") {
        return Err(build_unsupported_error(format!("kind image does not accept {mime}")));
    }
    if kind != AttachmentKind::Voice && mime != "audio/mp4" {
        return Ok(DetectedFormat { mime, duration_sec: None });
    }

    let seconds = read_aac_seconds(File::open(path)?)
        .ok_or_else(|| build_unsupported_error("content of file is not AAC audio in MP4"))?;
    let duration_sec = (kind == AttachmentKind::Voice).then_some(seconds);
    if duration_sec > Some(MAXIMUM_VOICE_SECONDS) {
        return Err(ApiError::invalid_field("file", "A voice note can be at most 2 minutes long.")
            .with_detail(format!(
                "file lasts {seconds} s; the limit is {MAXIMUM_VOICE_SECONDS} s"
            )));
    }
    Ok(DetectedFormat { mime, duration_sec })
}

/// Rounds to the nearest second, because encoders pad a recording by a few frames.
fn read_aac_seconds(file: File) -> Option<i64> {
    let options = ParseOptions::new().read_tags(false);
    let mp4 = Mp4File::read_from(&mut BufReader::new(file), options).ok()?;
    let duration = mp4.properties().duration();
    let is_aac = mp4.properties().codec() == Some(Mp4Codec::AAC);
    (is_aac && !duration.is_zero()).then(|| (duration.as_secs_f64().round() as i64).max(1))
}

fn build_unsupported_error(detail: impl Into<String>) -> ApiError {
    let message = "This type of file can’t be attached, or the file is damaged.";
    ApiError::new(ErrorCode::UnsupportedMediaType, message).with_detail(detail)
}

/// `infer` would need the whole file to recognize the container of the older Office formats.
fn is_compound_file(header: &[u8]) -> bool {
    header.starts_with(&COMPOUND_FILE_SIGNATURE)
}

/// iOS writes the brand `M4A `, and Android `mp42`.
fn is_mp4(header: &[u8]) -> bool {
    infer::audio::is_m4a(header) || infer::video::is_mp4(header)
}

/// Spreadsheets export text in many encodings, of which only UTF-16 contains NUL bytes.
fn is_text(header: &[u8]) -> bool {
    !header.contains(&0) || UTF16_BYTE_ORDER_MARKS.iter().any(|mark| header.starts_with(mark))
}
