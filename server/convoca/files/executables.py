import io
import re
import zipfile
from typing import BinaryIO

EXECUTABLE_EXTENSION = re.compile(
    r"\.(aab|apk|apks|app|appimage|appx|bash|bat|cmd|com|command|cpl|deb|desktop|dex|dll|dmg|dylib"
    r"|elf|exe|hta|ipa|jar|js|jse|lnk|mjs|msi|msix|msp|php|pif|pkg|ps1|psm1|py|pyw|rb|reg|rpm|run"
    r"|scr|sh|so|vbe|vbs|wsf|xapk|zsh)$",
    re.IGNORECASE,
)
BINARY_SIGNATURES = (
    b"\x7fELF",
    # Mach-O: 32-bit and 64-bit in both byte orders, then universal binaries and Java classes.
    b"\xfe\xed\xfa\xce",
    b"\xce\xfa\xed\xfe",
    b"\xfe\xed\xfa\xcf",
    b"\xcf\xfa\xed\xfe",
    b"\xca\xfe\xba\xbe",
    b"\xca\xfe\xba\xbf",
    b"dex\n03",
)
SCRIPT_START = re.compile(rb"(\xef\xbb\xbf)?\s*(#!\s*/|<\?php|@echo off)", re.IGNORECASE)
PE_OFFSET_FIELD = slice(0x3C, 0x40)
HEADER_SIZE = 256
# About 40,000 entries. zipfile needs up to ten times this much memory to list them.
MAX_ZIP_DIRECTORY_BYTES = 4 * 1024**2


def is_windows_executable(content: BinaryIO, header: bytes) -> bool:
    # "MZ" alone is not enough: a CSV file can start with those letters.
    if not header.startswith(b"MZ"):
        return False
    content.seek(int.from_bytes(header[PE_OFFSET_FIELD], "little"))
    return content.read(4) == b"PE\0\0"


def is_application_archive(content: BinaryIO, header: bytes) -> bool:
    if not header.startswith(b"PK"):
        return False
    # The central directory is at the end of an archive. A larger one raises BadZipFile.
    size_bytes = content.seek(0, io.SEEK_END)
    content.seek(max(0, size_bytes - MAX_ZIP_DIRECTORY_BYTES))
    try:
        with zipfile.ZipFile(io.BytesIO(content.read())) as archive:
            entry_names = archive.namelist()
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        return False
    has_java_classes = any(name.endswith(".class") for name in entry_names)
    is_jar = has_java_classes and "META-INF/MANIFEST.MF" in entry_names
    return is_jar or "AndroidManifest.xml" in entry_names or "classes.dex" in entry_names


def has_executable_extension(name: str) -> bool:
    return EXECUTABLE_EXTENSION.search(name) is not None


def has_executable_content(content: BinaryIO) -> bool:
    content.seek(0)
    header = content.read(HEADER_SIZE)
    return (
        header.startswith(BINARY_SIGNATURES)
        or SCRIPT_START.match(header) is not None
        or is_windows_executable(content, header)
        or is_application_archive(content, header)
    )
